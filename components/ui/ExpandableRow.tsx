import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { ListRow, type ListRowProps } from './ListRow';
import { MOTION_DURATION_MS, spacing } from './theme';

interface ExpandableRowProps extends Omit<ListRowProps, 'onPress' | 'isExpanded'> {
  children: ReactNode;
}

/** A row of a `ListGroup` that shows `children` under itself after a press. */
export function ExpandableRow({ children, ...rowProps }: ExpandableRowProps) {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <View>
      <ListRow {...rowProps} isExpanded={isExpanded} onPress={() => setIsExpanded(!isExpanded)} />
      {isExpanded && (
        <Animated.View entering={FadeIn.duration(MOTION_DURATION_MS)} style={styles.details}>
          {children}
        </Animated.View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ details: { gap: spacing.sm, paddingBottom: 14 } });
