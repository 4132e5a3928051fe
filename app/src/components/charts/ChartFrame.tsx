import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

interface ChartFrameProps {
  /** What a screen reader says in place of the drawing. */
  summary: string;
  height: number;
  /** Draws the chart, once its width is known. */
  children: (width: number) => ReactNode;
}

const ChartFrame = ({ summary, height, children }: ChartFrameProps): ReactElement => {
  const [width, setWidth] = useState(0);
  return (
    <View
      accessible
      role="img"
      aria-label={summary}
      onLayout={({ nativeEvent }) => setWidth((known) => nativeEvent.layout.width || known)}
    >
      <View aria-hidden style={[styles.plot, { height }]}>
        {width > 0 && children(width)}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({ plot: { overflow: 'hidden' } });

export default ChartFrame;
