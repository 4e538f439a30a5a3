import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { useBottomInset } from "@/hooks/useBottomInset";
import { mergeClasses } from "@/lib/class-names";
import { KeyboardAvoidingView, KeyboardAwareScrollView, KeyboardStickyView } from "./keyboard";
import { ScreenHeader, type ScreenHeaderProps } from "./ScreenHeader";

/** Space between the caret and the keyboard or footer, enough for the field's error text. */
const CARET_MARGIN = 48;

interface ScreenProps extends ScreenHeaderProps {
  /**
   * True (the default) puts the children in a padded scroll view. Pass false when they contain
   * their own list; without a footer, that list pads its end with `useBottomInset`.
   */
  scroll?: boolean;
  /** Raises the content's maximum width from 720 to 1400 px. */
  wide?: boolean;
  /** Pinned below the content, above the tab bar and the keyboard. */
  footer?: ReactNode;
  contentClassName?: string;
  children: ReactNode;
}

/** The frame of every screen: a gradient header under a sheet with rounded top corners. */
export function Screen({
  scroll = true,
  wide = false,
  footer,
  contentClassName,
  children,
  ...headerProps
}: ScreenProps) {
  const bottomInset = useBottomInset();
  const [footerHeight, setFooterHeight] = useState(0);
  const widthClassName = `w-full self-center ${wide ? "max-w-[1400px]" : "max-w-[720px]"}`;

  const footerBar = !!footer && (
    <View className="border-t border-line bg-canvas" style={{ paddingBottom: bottomInset }}>
      <View
        className={`gap-2 px-4 py-3 ${widthClassName}`}
        onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
      >
        {footer}
      </View>
    </View>
  );

  return (
    <KeyboardAvoidingView
      enabled={!scroll}
      behavior="padding"
      // The keyboard covers the tab bar and the home indicator, so their inset is not added to it.
      keyboardVerticalOffset={-bottomInset}
      style={{ flex: 1 }}
    >
      <ScreenHeader {...headerProps} widthClassName={widthClassName} />
      <View role="main" className="-mt-6 flex-1 overflow-hidden rounded-t-3xl bg-canvas">
        {scroll ? (
          <>
            <KeyboardAwareScrollView
              tabIndex={0}
              bottomOffset={(footer ? footerHeight : 0) + CARET_MARGIN}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={{ flexGrow: 1, paddingBottom: footer ? 0 : bottomInset }}
            >
              <View className={mergeClasses("grow gap-3 p-4", widthClassName, contentClassName)}>
                {children}
              </View>
            </KeyboardAwareScrollView>
            <KeyboardStickyView offset={{ opened: bottomInset }}>{footerBar}</KeyboardStickyView>
          </>
        ) : (
          <>
            <View className={mergeClasses("flex-1", widthClassName, contentClassName)}>
              {children}
            </View>
            {footerBar}
          </>
        )}
      </View>
    </KeyboardAvoidingView>
  );
}
