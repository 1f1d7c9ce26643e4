import {isThisYear} from 'date-fns/isThisYear';
import {useState} from 'react';
import {View} from 'react-native';
import {LineChart} from 'react-native-chart-kit/v2';
import {Text} from 'components/Text';
import type {Schemas} from 'data/api';
import {useTranslation} from 'i18n';
import {fonts, typography, useTheme} from 'theme';
import {CHART_HEIGHT, useStyles} from './styles';

/** The points are evenly spaced, since several games on one afternoon would otherwise overlap. */
export function RatingChart({points}: {points: Schemas['RatingPoint'][]}) {
  const styles = useStyles();
  const {colors} = useTheme();
  const {t, formatDate} = useTranslation();
  const [width, setWidth] = useState(0);
  const first = points.at(0);
  const last = points.at(-1);
  if (!first || !last) {
    return null;
  }

  const ratings = points.map(point => point.rating);
  const datePattern = isThisYear(first.at) ? 'd MMM' : 'd MMM yyyy';
  const firstDate = formatDate(first.at, datePattern);
  const lastDate = formatDate(last.at, datePattern);
  const description = t('history.stats.chart', {
    first: first.rating,
    firstDate,
    last: last.rating,
    lastDate,
    lowest: Math.min(...ratings),
    highest: Math.max(...ratings),
  });

  return (
    <View
      accessible
      role="img"
      aria-label={description}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}>
      <View aria-hidden style={styles.chart}>
        {width > 0 && (
          <LineChart
            data={ratings.map((rating, index) => ({index, rating}))}
            xKey="index"
            series={[{yKey: 'rating', color: colors.primaryText, strokeWidth: 3}]}
            width={width}
            height={CHART_HEIGHT}
            area
            areaFill={{
              fromColor: colors.primary,
              toColor: colors.primary,
              fromOpacity: 0.3,
              toOpacity: 0.04,
            }}
            showDots={false}
            selectedIndex={points.length - 1}
            activeDot={{radius: 5, fill: colors.primaryText, stroke: colors.primaryText}}
            showHorizontalGridLines
            labelStrategy="hide"
            yDomain={{min: 'dataMin', max: 'dataMax', nice: true}}
            formatYLabel={rating => (Number.isInteger(rating) ? String(rating) : '')}
            theme={{
              background: colors.surface,
              plotBackground: colors.surface,
              grid: colors.border,
              mutedText: colors.textMuted,
              typography: {fontFamily: fonts.regular, axisLabelSize: typography.micro.fontSize},
            }}
          />
        )}
      </View>
      <View style={styles.chartDates}>
        <Text variant="micro" color="textMuted">
          {firstDate}
        </Text>
        <Text variant="micro" color="textMuted">
          {lastDate}
        </Text>
      </View>
    </View>
  );
}
