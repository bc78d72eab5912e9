import {Box} from '../Box/Box';
import {Text} from '../Text/Text';

interface TitleBlockProps {
  title: string;
  subtitle?: string;
  variant?: 'title' | 'display';
}

/** A heading and its subtitle, filling the free width of a row. */
export function TitleBlock({title, subtitle, variant = 'title'}: TitleBlockProps) {
  return (
    <Box flex={1}>
      <Text role="heading" variant={variant} numberOfLines={3}>
        {title}
      </Text>
      {subtitle ? (
        <Text variant="detail" color="textSecondary" numberOfLines={3}>
          {subtitle}
        </Text>
      ) : null}
    </Box>
  );
}
