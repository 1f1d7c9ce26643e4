import {Children, Fragment, isValidElement, type PropsWithChildren} from 'react';
import {View, type ViewProps} from 'react-native';
import {useStyles} from './styles';

/** A padded panel whose children are 12 points apart. */
export function Card({style, ...props}: ViewProps) {
  const styles = useStyles();
  return <View style={[styles.panel, styles.padded, style]} {...props} />;
}

export function Divider() {
  return <View style={useStyles().divider} />;
}

/** A panel of rows with a divider between each two. */
export function ListCard({children, style, ...props}: PropsWithChildren<ViewProps>) {
  const styles = useStyles();
  return (
    <View style={[styles.panel, styles.clipped, style]} {...props}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={isValidElement(child) ? child.key : index}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </View>
  );
}
