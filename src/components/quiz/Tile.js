import { StyleSheet } from 'react-native';

import { sharedStyle } from '../../utils/sharedStyle.js';
import { RADIUS, TOUCH, useColors } from '../../utils/theme.js';
import { ContentText } from '../shared/ContentText.js';
import { Touchable } from '../shared/Touchable.js';

/** A word or letter to tap. One that `isUsed` keeps its place as a blank, so that the others never move under the thumb. */
export function Tile({ text, languageCode, isUsed, ...props }) {
  const colors = useColors();
  const paint = isUsed
    ? { backgroundColor: colors.primaryTint, borderColor: colors.primaryTint }
    : { backgroundColor: colors.card, borderColor: colors.outline };
  return (
    <Touchable disabled={isUsed} aria-hidden={isUsed} {...props} style={[styles.tile, sharedStyle(paint)]}>
      <ContentText size="large" centered languageCode={languageCode} style={isUsed && styles.hidden}>
        {text}
      </ContentText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    minWidth: TOUCH,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingHorizontal: 10,
    borderWidth: 1,
    borderBottomWidth: 3,
    borderRadius: RADIUS,
  },
  hidden: { opacity: 0 },
});
