import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

/** A row that can't be tapped, read out as one label. */
export function Spoken({ label, ...rest }: ViewProps & { label: string }): ReactElement {
  return <View accessible role="group" aria-label={label} {...rest} />;
}
