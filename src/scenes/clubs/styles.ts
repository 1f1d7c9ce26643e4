import {createStylesHook} from 'theme';

export const useStyles = createStylesHook(() => ({
  request: {alignItems: 'flex-start'},
  texts: {alignSelf: 'stretch'},
}));
