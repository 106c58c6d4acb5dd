/** The frame of the Boss Fight and the last ceremony: a person before a castle, above a sheet. */
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Expression, Look } from '../../data/types';
import { useDoubleTapGuard } from '../../hooks/useDoubleTapGuard';
import { useGoBack } from '../../hooks/useGoBack';
import { useIsCompact } from '../../hooks/useIsCompact';
import { useTranslation } from '../../i18n/useTranslation';
import { RADII, SIZES } from '../../theme/tokens';
import { DeferredBox } from '../DeferredBox';
import { IconButton } from '../IconButton';
import { Portrait } from '../people';
import { OverlayBar } from './OverlayBar';
import { SceneBackdrop } from './SceneBackdrop';

/** The stage's share of the window's height. */
const REGULAR_RATIOS = { alone: 0.39, withAside: 0.29 };
const COMPACT_RATIOS = { alone: 0.3, withAside: 0.23 };
const PORTRAIT_HEIGHT_RATIO = 0.9;
const PORTRAIT_WIDTH_RATIOS = { alone: 1, withAside: 0.54 };

export interface CastleLayoutProps {
  cityId: string;
  look: Look;
  expression: Expression;
  /** Shown beside the portrait. */
  aside?: ReactNode;
  /** `scroll` pads its content. `fixed` does not, and suits a question. */
  layout?: 'scroll' | 'fixed';
  footer?: ReactNode;
  children: ReactNode;
}

export function CastleLayout({
  cityId,
  look,
  expression,
  aside,
  layout = 'scroll',
  footer,
  children,
}: CastleLayoutProps): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const isCompact = useIsCompact();
  const staging = aside ? 'withAside' : 'alone';
  const stageHeight = Math.round(height * (isCompact ? COMPACT_RATIOS : REGULAR_RATIOS)[staging]);
  const portraitSize = Math.round(
    Math.min(
      stageHeight * PORTRAIT_HEIGHT_RATIO,
      Math.min(width, SIZES.content) * PORTRAIT_WIDTH_RATIOS[staging],
    ),
  );
  useDoubleTapGuard();

  return (
    <View className="flex-1 bg-page" style={{ paddingBottom: insets.bottom }}>
      <View style={{ paddingTop: insets.top, paddingBottom: RADII.sheet }}>
        <SceneBackdrop cityId={cityId} />
        <View
          className="w-full max-w-content flex-row items-end justify-center self-center"
          style={{ height: stageHeight }}
        >
          {/* On a low stage the padding keeps the face clear of the Close button. */}
          <View className={aside && isCompact ? 'pl-7' : 'pl-0'}>
            {/* A portrait is slow to draw, so it follows the sheet by a frame. */}
            <DeferredBox height={portraitSize}>
              <Portrait
                look={look}
                expression={expression}
                size={portraitSize}
                hasBackdrop={false}
              />
            </DeferredBox>
          </View>
          {aside ? (
            <View className="h-full flex-1 items-center justify-center py-1.5 pr-3">{aside}</View>
          ) : null}
        </View>
      </View>
      <View className="flex-1 rounded-t-sheet bg-page" style={{ marginTop: -RADII.sheet }}>
        <View className="w-full max-w-content flex-1 self-center">
          {layout === 'scroll' ? (
            <ScrollView contentContainerClassName="gap-3 px-5 pb-2 pt-5">{children}</ScrollView>
          ) : (
            children
          )}
          {footer ? <View className="gap-2 px-5 pb-3 pt-2">{footer}</View> : null}
        </View>
      </View>
      <OverlayBar edge="top" inset={insets.top}>
        <IconButton icon={X} label={t('close')} variant="floating" onPress={goBack} />
      </OverlayBar>
    </View>
  );
}
