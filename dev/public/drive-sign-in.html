<!doctype html>
<html lang="en">
  <meta charset="utf-8" />
  <title>Tuckreel</title>
  <p>Returning to Tuckreel…</p>
</html>
