// A browser draws SVG itself, which keeps react-native-svg out of the first screen's download.
export const Drawing = ({ paths, ...props }) => (
  <svg aria-hidden style={{ flexShrink: 0 }} {...props}>
    {paths.map((path, index) => (
      <path key={index} {...path} />
    ))}
  </svg>
);
