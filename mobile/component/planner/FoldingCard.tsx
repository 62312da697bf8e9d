import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';

interface FoldingCardProps {
  /** The first line, beside the arrow. */
  heading: ReactNode;
  /** Shown under the heading, folded or not. */
  summary?: ReactNode;
  spokenLabel: string;
  initiallyOpen: boolean;
  children: ReactNode;
  testID: string;
}

/** A route's card, which opens to show its legs. */
export function FoldingCard(props: FoldingCardProps): ReactElement {
  const [open, setOpen] = useState(props.initiallyOpen);
  return (
    <Card testID={props.testID}>
      <Touchable
        aria-label={props.spokenLabel}
        aria-expanded={open}
        onPress={() => setOpen(!open)}
        className="-mx-4 -my-3.5 gap-2.5 px-4 py-3.5"
      >
        <View className="flex-row gap-2">
          <View className="flex-1">{props.heading}</View>
          <View className="pt-1.5">
            <Icon name={open ? 'chevron-up' : 'chevron-down'} />
          </View>
        </View>
        {props.summary}
      </Touchable>
      {open && <View className="mt-3.5">{props.children}</View>}
    </Card>
  );
}
