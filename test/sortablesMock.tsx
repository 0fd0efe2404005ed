import { Fragment, type ReactNode } from 'react';

interface GridProps<Item> {
  data: Item[];
  renderItem(info: { item: Item; index: number }): ReactNode;
}

const Container = ({ children }: { children: ReactNode }) => children;

function Grid<Item extends { id: string }>({ data, renderItem }: GridProps<Item>) {
  return data.map((item, index) => (
    <Fragment key={item.id}>{renderItem({ item, index })}</Fragment>
  ));
}

/** The real grid does not run on Reanimated's mock. Dragging is tested with Playwright. */
export default { Grid, Handle: Container, Touchable: Container };
