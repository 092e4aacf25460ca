import Svg, { Path } from 'react-native-svg';

/** Decorative SVG: `paths` are the props of each path. */
export const Drawing = ({ paths, ...props }) => (
  <Svg aria-hidden {...props}>
    {paths.map((path, index) => (
      <Path key={index} {...path} />
    ))}
  </Svg>
);
