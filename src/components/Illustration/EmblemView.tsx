import { useId, type ReactNode } from "react";
import { View } from "react-native";
import Svg, { ClipPath, Defs, G, LinearGradient, Path, Stop } from "react-native-svg";
import type { Emblem, EmblemShape } from "../../types/emblem";

interface EmblemViewProps {
  emblem: Emblem;
  size: number;
  /** SVG elements drawn over the emblem, in its view box. */
  children?: ReactNode;
}

/** Draws an emblem as a square that VoiceOver skips. */
export function EmblemView({ emblem, size, children }: EmblemViewProps) {
  const id = useId();
  const { outline, skyColors, shapes, frameShapes } = emblem;

  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 160 160">
        <Defs>
          <ClipPath id={`${id}clip`}>
            <Path d={outline} />
          </ClipPath>
          <LinearGradient id={`${id}sky`} x1="0" y1="0" x2="0" y2="1">
            {skyColors.map((color, index) => (
              <Stop key={index} offset={index / (skyColors.length - 1)} stopColor={color} />
            ))}
          </LinearGradient>
        </Defs>
        <G clipPath={`url(#${id}clip)`}>
          <Path d={outline} fill={`url(#${id}sky)`} />
          {shapes.map(renderShape)}
        </G>
        {frameShapes?.map(renderShape)}
        {children}
      </Svg>
    </View>
  );
}

function renderShape(shape: EmblemShape, index: number) {
  return <Path key={index} fill="none" strokeLinecap="round" strokeLinejoin="round" {...shape} />;
}
