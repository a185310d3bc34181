export { G, Path, Svg, Text } from 'react-native-svg';
