import {View} from 'react-native';
import Svg, {Circle, Ellipse} from 'react-native-svg';
import {Boule} from 'components/Boule';
import {Gradient} from 'components/Gradient';
import {Text} from 'components/Text';
import {Touchable} from 'components/Touchable';
import type {Chapter} from 'data/rules/types';
import {useIsLargeText} from 'hooks/useIsLargeText';
import {darkColors, radius, useTheme} from 'theme';
import {useStyles} from './styles';

export function FeaturedChapter({chapter, onPress}: {chapter: Chapter; onPress(): void}) {
  const styles = useStyles();
  const {colors} = useTheme();
  const isLargeText = useIsLargeText();
  return (
    <Touchable onPress={() => onPress()} style={styles.featured}>
      <Gradient borderRadius={radius.md} />
      <View style={styles.featuredTexts}>
        <Text variant="heading" color="onFill">
          {chapter.title}
        </Text>
        <Text variant="label" color="onFill">
          {chapter.summary}
        </Text>
      </View>
      {!isLargeText && (
        <View aria-hidden>
          <Svg width={96} height={76} viewBox="0 0 96 76">
            <Ellipse cx={68} cy={53} rx={22} ry={6} fill={colors.shadow} />
            <Ellipse cx={34} cy={66} rx={27} ry={7} fill={colors.shadow} />
            <Boule x={66} y={29} radius={24} rotation={14} />
            <Boule x={30} y={38} radius={28} />
            {/* A gold jack, since the red one would disappear on crimson. */}
            <Circle cx={78} cy={65} r={7} fill={darkColors.highlightText} />
          </Svg>
        </View>
      )}
    </Touchable>
  );
}
