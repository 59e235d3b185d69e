import { Pressable, View } from 'react-native';
import { useHasLargeText } from './useRoom';
import { Words } from './Words';

export function Card({ title, className = '', children }) {
  return (
    <View className={`gap-3 rounded-3xl bg-card p-4 ${className}`}>
      {title && (
        <Words role="heading" look="heading">
          {title}
        </Words>
      )}
      {children}
    </View>
  );
}

/** A card in a list, which opens something. */
export function CardButton({ children, ...props }) {
  return (
    <Pressable
      role="button"
      className="gap-1.5 rounded-3xl bg-card px-4 py-3.5 active:bg-well"
      {...props}
    >
      {children}
    </Pressable>
  );
}

/** iOS draws dashes only around a whole box, so this shows the top edge of one. */
export function Dashes() {
  return (
    <View className="my-0.5 h-px overflow-hidden">
      <View className="h-1 border border-dashed border-line" />
    </View>
  );
}

const LONGEST_BESIDE = 32;

/** A label and its value, as on a receipt. A long value goes below; without one there is no line. */
export function Fact({ label, value }) {
  const below = useHasLargeText() || String(value).length > LONGEST_BESIDE;
  if (!value) return null;
  return (
    <View className={below ? 'pb-0.5' : 'flex-row justify-between gap-4'}>
      <Words look="small" tone="soft" className={below ? 'pt-0.5' : 'max-w-[45%] pt-0.5'}>
        {label}
      </Words>
      <Words look="medium" className={below ? '' : 'flex-1 text-right'}>
        {value}
      </Words>
    </View>
  );
}
