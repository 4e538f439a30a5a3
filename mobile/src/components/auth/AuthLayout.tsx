import { Image } from "expo-image";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Gradient, Text } from "@/components/ui";
import { KeyboardAwareScrollView } from "@/components/ui/keyboard";
import { useWindowLayout } from "@/hooks/useWindowLayout";
import { shadows } from "@/theme/tokens";
import logo from "../../../assets/logo.png";

/** Space below the caret for the field's error and the submit button. */
const SUBMIT_CLEARANCE = 120;
const TAGLINE = "Your team's shifts, swaps and chat, all\u00a0in\u00a0one\u00a0place.";

const TILE_OPACITIES = [
  [0.16, 0.05, 0.05, 0.05, 0.05, 0.16, 0.05],
  [0.05, 0.16, 0.05, 0.05, 0.05, 0.05, 0.16],
  [0.04, 0.04, 0.14, 0.04, 0.04, 0.04, 0.04],
];

function CalendarPattern() {
  return (
    <View aria-hidden className="absolute -top-6 gap-2">
      {TILE_OPACITIES.map((row, rowIndex) => (
        <View key={rowIndex} className="flex-row gap-2">
          {row.map((opacity, columnIndex) => (
            <View
              key={columnIndex}
              className="h-[46px] w-[46px] rounded-xl bg-on-primary"
              style={{ opacity }}
            />
          ))}
        </View>
      ))}
    </View>
  );
}

function Logo({ size }: { size: number }) {
  return (
    <View style={[shadows.floating, { borderRadius: size / 4 }]}>
      <Image
        source={logo}
        accessibilityLabel="A pin on a calendar"
        style={{ width: size, height: size }}
      />
    </View>
  );
}

/** In a short window it is one line, which leaves room for the form's button. */
function Brand() {
  const { isShort } = useWindowLayout();
  const name = (
    <Text color="on-primary" className="text-3xl font-extrabold tracking-[-1.2px]">
      Rotapin
    </Text>
  );
  if (isShort) {
    return (
      <View className="mb-12 mt-6 flex-row flex-wrap items-center justify-center gap-3 px-6">
        <Logo size={56} />
        {name}
      </View>
    );
  }
  return (
    <View className="mb-12 mt-10 items-center px-6">
      <CalendarPattern />
      <Logo size={104} />
      <View className="mt-8">{name}</View>
      <Text color="on-primary" className="mt-1.5 text-center text-lg">
        {TAGLINE}
      </Text>
    </View>
  );
}

interface AuthLayoutProps {
  title: string;
  description: string;
  children: ReactNode;
}

/** The frame of the sign-in steps: the brand above a sheet that holds one short form. */
export function AuthLayout({ title, description, children }: AuthLayoutProps) {
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAwareScrollView
      bottomOffset={SUBMIT_CLEARANCE}
      bounces={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ flexGrow: 1 }}
    >
      <View
        role="banner"
        className="grow justify-center overflow-hidden bg-gradient-start"
        style={{ paddingTop: insets.top }}
      >
        <Gradient />
        <Brand />
      </View>
      <View
        role="main"
        className="-mt-6 min-h-[430px] rounded-t-[30px] bg-canvas"
        style={{ paddingBottom: insets.bottom }}
      >
        <View className="w-full max-w-[440px] gap-4 self-center px-6 pb-6 pt-8">
          <View className="mb-2 gap-1.5">
            <Text role="heading" variant="display">
              {title}
            </Text>
            <Text color="muted">{description}</Text>
          </View>
          {children}
        </View>
      </View>
    </KeyboardAwareScrollView>
  );
}
