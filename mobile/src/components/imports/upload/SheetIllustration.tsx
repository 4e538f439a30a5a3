import { View } from "react-native";
import Svg, { G, Path, Rect } from "react-native-svg";
import { useColors } from "@/theme/colors";

/** One string per person, in which "x" marks a day with a shift. */
const SHIFT_PATTERN = ["xx.xx", ".xxx.", "x.x.x", "xxx.x"];
const VIEWFINDER_PATH =
  "M4 30V16A12 12 0 0 1 16 4H30 M190 4H204A12 12 0 0 1 216 16V30 M216 122V136A12 12 0 0 1 204 148H190 M30 148H16A12 12 0 0 1 4 136V122";

/** A schedule inside a camera's viewfinder. */
export function SheetIllustration() {
  const colors = useColors();
  return (
    <View aria-hidden className="items-center">
      <Svg width={220} height={152}>
        <Path
          d={VIEWFINDER_PATH}
          fill="none"
          stroke={colors.accent}
          strokeWidth={4}
          strokeLinecap="round"
        />
        <G transform="rotate(-3 110 76)">
          <Rect
            x={22}
            y={20}
            width={176}
            height={112}
            rx={10}
            fill={colors["primary-soft"]}
            stroke={colors["primary-line"]}
          />
          <Rect x={34} y={32} width={152} height={10} rx={5} fill={colors["primary-line"]} />
          {SHIFT_PATTERN.map((days, rowIndex) => (
            <G key={days} transform={`translate(34 ${52 + rowIndex * 18})`}>
              <Rect y={3} width={26} height={6} rx={3} fill={colors.control} />
              {[...days].map((day, dayIndex) => (
                <Rect
                  key={dayIndex}
                  x={36 + dayIndex * 24}
                  width={20}
                  height={12}
                  rx={4}
                  fill={day === "x" ? colors.primary : colors.surface}
                />
              ))}
            </G>
          ))}
        </G>
      </Svg>
    </View>
  );
}
