import type { ReactElement, Ref } from 'react';
import { FlatList, type FlatListProps, View } from 'react-native';

const space = { height: 10 };
const belowHeader = { marginBottom: space.height };
const aboveFooter = { marginTop: space.height };

function Space(): ReactElement {
  return <View style={space} />;
}

/**
 * A list with room between its rows. A `gap` would be missing from the list's estimates of rows
 * that are out of view, so that a long list jumped as it scrolled.
 */
export function SpacedList<Item>(
  list: FlatListProps<Item> & { ref?: Ref<FlatList<Item>> },
): ReactElement {
  return (
    <FlatList
      keyboardShouldPersistTaps="handled"
      ItemSeparatorComponent={Space}
      ListHeaderComponentStyle={belowHeader}
      ListFooterComponentStyle={aboveFooter}
      {...list}
    />
  );
}
