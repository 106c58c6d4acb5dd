/** The kissaten's menu: katakana only, with no pictures or reading aids. */
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { JapaneseLabel } from '../../../../components/JapaneseLabel';
import { Touchable } from '../../../../components/Touchable';
import { getItem } from '../../../../data/items';
import type { Rounds } from '../../../../game/setPieces/rounds';

type Dish = Rounds['menu']['dishes'][number];

interface MenuCardProps {
  dishes: Dish[];
  onOrder(dish: Dish): void;
}

export function MenuCard({ dishes, onOrder }: MenuCardProps): ReactElement {
  return (
    <View
      testID="menu"
      className="overflow-hidden rounded-input border-2 border-reward-ink bg-paper"
    >
      <View className="items-center bg-reward-ink">
        <JapaneseLabel role="heading" size="small" color="paper">
          メニュー
        </JapaneseLabel>
      </View>
      <View className="flex-row flex-wrap">
        {dishes.map(dish => (
          <Touchable
            key={dish.itemId}
            testID={`dish-${dish.itemId}`}
            accessibilityLanguage="ja"
            feedback="dim"
            className="min-h-target min-w-[50%] grow items-center justify-center border border-paper-line"
            onPress={() => onOrder(dish)}
          >
            <JapaneseLabel size="small">{getItem(dish.itemId).jp}</JapaneseLabel>
          </Touchable>
        ))}
      </View>
    </View>
  );
}
