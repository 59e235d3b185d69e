import { useWindowDimensions } from 'react-native';

/** Whether the screen is so short that ornament must give way. */
export const useIsShort = () => useWindowDimensions().height < 700;

/** Whether text is so large that what stands side by side must be stacked. */
export const useHasLargeText = () => useWindowDimensions().fontScale > 1.2;
