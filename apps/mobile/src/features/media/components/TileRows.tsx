import type { ReactNode } from "react";
import { Column, Row } from "../../../components/ui";

type TileRowsProps = { columns: number; tiles: ReactNode[] };

/** Tiles of one width, in rows. A short last row keeps that width. */
export function TileRows({ columns, tiles }: TileRowsProps) {
  return (
    <Column gap="xs">
      {Array.from({ length: Math.ceil(tiles.length / columns) }, (_, row) => (
        <Row key={row} gap="xs" align="flex-start">
          {Array.from({ length: columns }, (_, column) => (
            <Column key={column} grow>
              {tiles[row * columns + column]}
            </Column>
          ))}
        </Row>
      ))}
    </Column>
  );
}
