const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// A browser draws the same icons as plain SVG, in a fraction of the time that react-native-svg takes there.
config.resolver.resolveRequest = (context, name, platform) => {
  const asWebIcon = name.replace(/^lucide-react-native\/(icons\/.+)/, 'lucide-react/dist/esm/$1.mjs');
  return context.resolveRequest(context, platform === 'web' ? asWebIcon : name, platform);
};

module.exports = config;
