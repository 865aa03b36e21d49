/** Returns texts of about `length` characters, by name, that make naive link finders quadratic. */
export function createAdversarialTexts(length) {
  const repeat = (unit) => unit.repeat(Math.ceil(length / unit.length));
  return {
    letters: repeat('a'),
    spaces: `a${repeat(' ')}b`,
    'host labels': repeat('a.'),
    'bare schemes': repeat('https://'),
    'unknown schemes': repeat('a+:'),
    'invalid hosts': repeat('http://% '),
    'invalid hosts without spaces': repeat('http://!)'),
    'profile mentions': repeat('x.com/a '),
    'adjacent profile mentions': repeat('x.com/a,'),
    'opening brackets': `https://example.org/${repeat('(')}`,
    'closing brackets': `https://example.org/${repeat(')')}`,
    'trailing punctuation': `https://example.org/${repeat('.')}`,
    'interior punctuation': `https://example.org/${repeat('!')}a`,
    'slug punctuation': `https://example.org/${repeat(`面${'。'.repeat(30)}-a`)}`,
    'nested wrappers': repeat('https://href.li/?'),
    'adjacent text': `https://youtu.be/Pasta10min_${repeat('見&')}`,
  };
}
