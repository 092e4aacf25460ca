import { Text } from 'react-native';

export const Line = ({ direction, ...props }) => <Text dir={direction} {...props} />;

// A browser isolates any element that has a `dir`.
export const Run = ({ direction, language, isIsolated, ...props }) => (
  <Text dir={isIsolated ? direction : undefined} lang={language ?? undefined} {...props} />
);

export const Ruby = ({ text, reading }) => (
  <ruby>
    {text}
    <rt style={{ fontWeight: 400, fontSize: '0.55em' }}>{reading}</rt>
  </ruby>
);
