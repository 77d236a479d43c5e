import { Button } from "./Button";
import { Row } from "./Row";
import { Text } from "./Text";

type SectionHeadingProps = { title: string; action?: { label: string; onPress: () => unknown } };

export function SectionHeading({ title, action }: SectionHeadingProps) {
  return (
    <Row>
      <Text variant="heading" role="heading" grow>
        {title}
      </Text>
      {action && <Button variant="quiet" compact style={{ paddingHorizontal: 0 }} {...action} />}
    </Row>
  );
}
