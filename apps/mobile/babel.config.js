module.exports = (api) => {
  api.cache(true);
  return {
    // zustand reads import.meta, which a classic script cannot parse.
    presets: [
      ['babel-preset-expo', { jsxImportSource: 'nativewind', unstable_transformImportMeta: true }],
      'nativewind/babel',
    ],
  };
};
