import { Fragment, memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { lineOf, spokenForm } from '../../../rules/scripts.js';
import { usePreferences } from '../../store/preferences.js';
import { useSay } from '../../store/voices.js';
import { sharedStyle } from '../../utils/sharedStyle.js';
import { TYPE, useColors } from '../../utils/theme.js';
import { fontOf, leadingOf } from '../../utils/typography.js';
import { Line, Ruby, Run } from './Run.js';

function Part({ part, font, color, showsFurigana }) {
  if (part.reading && showsFurigana) return <Ruby text={part.text} reading={part.reading} font={font} color={color} />;
  if (!part.isSum) return part.text;
  return (
    <Run direction="ltr" isIsolated>
      {part.text}
    </Run>
  );
}

/** Whether a run looks and reads just as its line does, and so needs no element of its own. */
const isPlain = ({ script, isTarget, parts, piece }, direction) =>
  script === 'latin' &&
  direction === 'ltr' &&
  !isTarget &&
  !piece.isBold &&
  !piece.style &&
  parts.length === 1 &&
  !parts[0].reading;

/**
 * One line of course text. `pieces` are `{ text, isBold?, style? }`, for a line whose look changes along the way; the
 * other props are those of `ContentText`.
 */
export function ContentLine({ pieces, languageCode, size = 'body', targetSize, tone = 'text', bold, ...rest }) {
  const { centered, canTapToHear, style, ...props } = rest;
  const colors = useColors();
  const showsFurigana = usePreferences((state) => state.furigana);
  const showsRomanisation = usePreferences((state) => state.romanisation);
  const say = useSay(canTapToHear ? languageCode : null);

  const whole = lineOf(pieces.map(({ text }) => text).join(''), languageCode);
  const { direction } = whole;
  const runsOf = (piece) => (pieces.length === 1 ? whole : lineOf(piece.text, languageCode, direction)).runs;
  const runs = pieces.flatMap((piece) => runsOf(piece).map((run) => ({ ...run, piece })));
  const isAlone = runs.length === 1 && runs[0].isTarget;
  const points = TYPE[(isAlone && targetSize) || size];
  const color = colors[tone];
  const hasFurigana = showsFurigana && runs.some((run) => run.parts.some((part) => part.reading));
  const leading = leadingOf(
    points,
    runs.map((run) => run.script),
    hasFurigana,
  );
  const alignment = centered && styles.centered;
  const aside = sharedStyle({ ...fontOf({ points: TYPE.small }), color: tone === 'text' ? colors.muted : color });

  const line = (
    <Line
      direction={direction}
      wholeText={hasFurigana ? runs.flatMap((run) => run.parts.map((part) => part.text)).join('') : undefined}
      {...props}
      style={[sharedStyle({ ...fontOf({ points, isBold: bold }), color, ...leading }), alignment, style]}
    >
      {runs.map((run, index) => {
        if (runs.length === 1 && isPlain(run, direction)) return run.parts[0].text;
        const { script, language, piece } = run;
        // French in an English sentence would otherwise look like any other word.
        const standsOut = run.isTarget && script === 'latin' && !isAlone && !canTapToHear;
        const font = { ...fontOf({ points, script, language, isBold: bold || piece.isBold || standsOut }), ...leading };
        const canHear = say && run.isTarget;
        // Colour and not an underline, which could be taken for the dots of Arabic letters.
        const runColor = run.isTarget && canTapToHear ? colors.primary : color;
        return (
          <Fragment key={index}>
            <Run
              direction={run.direction}
              language={language}
              isIsolated={run.direction !== direction}
              {...(canHear && { role: 'button', onPress: () => say(spokenForm(run)) })}
              style={[sharedStyle({ ...font, color: runColor }), piece.style]}
            >
              {run.parts.map((part, place) => (
                <Part key={place} part={part} font={font} color={runColor} showsFurigana={showsFurigana} />
              ))}
            </Run>
            {showsRomanisation && run.romanisation && !isAlone && (
              <Run direction="ltr" isIsolated={run.direction === 'rtl'} style={[aside, leading]}>
                {` (${run.romanisation})`}
              </Run>
            )}
          </Fragment>
        );
      })}
    </Line>
  );
  if (!(isAlone && showsRomanisation && runs[0].romanisation)) return line;
  return (
    <View>
      {line}
      <Line direction="ltr" style={[aside, direction === 'rtl' && styles.right, alignment]}>
        {runs[0].romanisation}
      </Line>
    </View>
  );
}

/**
 * Course text in any script: each run gets its direction, language, size and line height, and in a track with a
 * `languageCode` its furigana and romanisation. A line wholly in the language being learnt takes `targetSize`.
 * `canTapToHear` colours such words, and makes them speak where the device has a voice.
 */
export const ContentText = memo(function ContentText({ children, ...props }) {
  const lines = children
    .split('\n')
    .map((text, index) => <ContentLine key={index} pieces={[{ text: text || ' ' }]} {...props} />);
  return lines.length === 1 ? lines[0] : <View style={styles.lines}>{lines}</View>;
});

const styles = StyleSheet.create({
  lines: { gap: 4 },
  centered: { textAlign: 'center' },
  right: { textAlign: 'right' },
});
