import { View } from 'react-native';

import { PackImage } from './images/PackImage';
import { Icon } from './ui/Icon';

export interface ResultTile {
  imageFile: string;
  isCorrect: boolean;
}

const MAX_COUNT_IN_FIVE_COLUMNS = 20;
// At 100, Yoga's rounding wraps the last tile of each row on some displays.
const ROW_WIDTH_PERCENT = 99.9;

/** One picture per question, wrong ones marked. Decorative: the results are also listed as text. */
export function ResultGrid({ tiles }: { tiles: ResultTile[] }) {
  const columnCount = tiles.length > MAX_COUNT_IN_FIVE_COLUMNS ? 8 : 5;
  return (
    <View aria-hidden className="flex-row flex-wrap px-3.5">
      {tiles.map(({ imageFile, isCorrect }, index) => (
        <View
          key={index}
          className="aspect-square p-0.5"
          style={{ width: `${ROW_WIDTH_PERCENT / columnCount}%` }}
        >
          <View className="flex-1 overflow-hidden rounded-photo bg-fieldFill">
            <PackImage file={imageFile} />
            {!isCorrect && (
              <View className="flex-1 items-end justify-end rounded-photo border-[3px] border-danger">
                <View className="rounded-tl-badge bg-danger pl-0.5 pt-0.5">
                  <Icon name="close" size={16} color="surface" />
                </View>
              </View>
            )}
          </View>
        </View>
      ))}
    </View>
  );
}
