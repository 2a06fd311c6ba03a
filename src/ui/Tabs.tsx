import { useEffect, useRef, useState } from 'react';
import {
  type LayoutRectangle,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { Divider } from './Divider';
import { Tab } from './Tab';
import { spacing } from '../theme/tokens';

type Props<Value extends string> = {
  options: readonly { value: Value; label: string; count?: number | string }[];
  value: Value;
  onChange: (value: Value) => void;
  isScrollable?: boolean;
};

export function Tabs<Value extends string>({
  options,
  value,
  onChange,
  isScrollable,
}: Props<Value>) {
  const scrollRef = useRef<ScrollView>(null);
  const [tabCenters, setTabCenters] = useState<Record<string, number>>({});
  const { width: windowWidth } = useWindowDimensions();
  const isMotionReduced = useReducedMotion();
  const scrollOffset = Math.max(0, (tabCenters[value] ?? 0) - windowWidth / 2);

  useEffect(() => {
    scrollRef.current?.scrollTo({ x: scrollOffset, animated: !isMotionReduced });
  }, [scrollOffset, isMotionReduced]);

  function recordTabCenter(tabValue: Value, { x, width }: LayoutRectangle) {
    if (isScrollable) setTabCenters((centers) => ({ ...centers, [tabValue]: x + width / 2 }));
  }

  const tabs = options.map((option) => (
    <Tab
      key={option.value}
      label={option.label}
      count={option.count}
      isSelected={option.value === value}
      onPress={() => onChange(option.value)}
      onLayout={(event) => recordTabCenter(option.value, event.nativeEvent.layout)}
      style={isScrollable ? styles.scrollingTab : styles.fixedTab}
    />
  ));

  return (
    <View role="tablist">
      {isScrollable ? (
        <ScrollView
          ref={scrollRef}
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.row}
        >
          {tabs}
        </ScrollView>
      ) : (
        <View style={styles.row}>{tabs}</View>
      )}
      <Divider />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 1, flexDirection: 'row', paddingHorizontal: spacing.lg },
  fixedTab: { flex: 1 },
  scrollingTab: { flexGrow: 1 },
});
