module.exports = {
  arrowParens: 'avoid',
  singleQuote: true,
  trailingComma: 'all',
  // One student per line.
  overrides: [{ files: 'dev/school.json', options: { printWidth: 120 } }],
};
