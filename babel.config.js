const { BUILD_VARIABLES } = require('./scripts/buildVariables');

module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    // zod uses `export * as`, and FormatJS uses class static blocks.
    '@babel/plugin-transform-export-namespace-from',
    '@babel/plugin-transform-class-static-block',
    ['transform-inline-environment-variables', { include: BUILD_VARIABLES }],
    // The worklets plugin must be last.
    'react-native-worklets/plugin',
  ],
  env: {
    // Jest runs CommonJS, and cannot call import().
    test: { plugins: ['@babel/plugin-transform-dynamic-import'] },
  },
};
