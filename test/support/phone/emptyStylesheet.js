// Metro compiles NativeWind's stylesheet. Under Jest, class names resolve to no style.
export {};
