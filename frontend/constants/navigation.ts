import { palette } from './tokens';

/** Each page draws its own header. */
export const STACK_OPTIONS = { headerShown: false, contentStyle: { backgroundColor: palette.page } };
