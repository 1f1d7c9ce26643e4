import {createStylesHook} from 'theme';

export const useStyles = createStylesHook(() => ({
  brand: {alignItems: 'center'},
}));
