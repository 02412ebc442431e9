// Metro does not shake unused exports, and the whole icon set is 2.7 MB.
function inlineIconPaths({ types }) {
  const icons = require('@mdi/js');
  return {
    visitor: {
      ImportDeclaration(path) {
        if (path.node.source.value !== '@mdi/js') return;
        const constants = path.node.specifiers.map(({ local, imported }) =>
          types.variableDeclarator(local, types.stringLiteral(icons[imported.name])),
        );
        const names = path.node.specifiers.map(({ local }) => local.name);
        names.forEach((name) => path.scope.removeBinding(name));
        path.replaceWith(types.variableDeclaration('const', constants));
        path.scope.registerDeclaration(path);
      },
    },
  };
}

module.exports = (api) => {
  api.cache.using(() => process.env.NODE_ENV);
  return {
    presets: ['babel-preset-expo'],
    plugins: [inlineIconPaths],
    env: { production: { plugins: ['react-native-paper/babel'] } },
  };
};
