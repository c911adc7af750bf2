import { FlexWidget, SvgWidget, TextWidget } from 'react-native-android-widget';

import { FONT_FAMILIES, RADIUS, SPACE } from '../../constants/theme.js';
import { buildDiagramGeometry } from '../../lib/diagram/geometry.js';
import { renderSvgMarkup } from '../../lib/diagram/svgMarkup.js';
import { fitFontSize } from '../../lib/fitFontSize.js';

const EMPTY_MESSAGE = 'Open a chord in the app.';

// Lengths are in dp.
const MIN_MEDIUM_WIDTH = 240;
const TITLE_HEIGHT = 24;
const MAX_TITLE_FONT_SIZE = 16;

function ChordCell({ recent, snapshot, colors, width, height }) {
  const geometry = buildDiagramGeometry(recent, snapshot);
  const scale = Math.min(width / geometry.width, (height - TITLE_HEIGHT) / geometry.height);
  const fontSize = fitFontSize(recent.displayName, width, MAX_TITLE_FONT_SIZE);
  return (
    <FlexWidget
      clickAction="OPEN_URI"
      clickActionData={{ uri: recent.url }}
      accessibilityLabel={recent.accessibilityLabel}
      style={{ width, height: 'match_parent', alignItems: 'center', justifyContent: 'center' }}
    >
      <TextWidget
        text={recent.displayName}
        maxLines={1}
        allowFontScaling={false}
        style={{ color: colors.text, fontFamily: FONT_FAMILIES.heavy, fontSize }}
      />
      <SvgWidget
        svg={renderSvgMarkup(geometry, { colors, fontFamily: 'sans-serif' })}
        style={{
          width: Math.floor(geometry.width * scale),
          height: Math.floor(geometry.height * scale),
        }}
      />
    </FlexWidget>
  );
}

/** Draws `snapshot` in `width` by `height` dp: one chord when narrow, and up to four when wide. */
export function AndroidWidget({ snapshot, colors, width, height }) {
  const recents = width < MIN_MEDIUM_WIDTH ? snapshot.recents.slice(0, 1) : snapshot.recents;
  return (
    <FlexWidget
      clickAction="OPEN_APP"
      accessibilityLabel={recents.length === 0 ? EMPTY_MESSAGE : 'Recent chords'}
      style={{
        width: 'match_parent',
        height: 'match_parent',
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        padding: SPACE.sm,
        borderRadius: RADIUS.card,
        backgroundColor: colors.card,
      }}
    >
      {recents.length === 0 && (
        <TextWidget
          text={EMPTY_MESSAGE}
          style={{
            color: colors.secondaryText,
            fontFamily: FONT_FAMILIES.heavy,
            fontSize: 15,
            textAlign: 'center',
          }}
        />
      )}
      {recents.map((recent) => (
        <ChordCell
          key={recent.url}
          recent={recent}
          snapshot={snapshot}
          colors={colors}
          width={Math.floor((width - 2 * SPACE.sm) / recents.length)}
          height={height - 2 * SPACE.sm}
        />
      ))}
    </FlexWidget>
  );
}
