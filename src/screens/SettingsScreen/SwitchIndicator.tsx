import {Box} from '@components';

/** Shows the state of a row that is itself the switch. */
export function SwitchIndicator({isOn}: {isOn: boolean}) {
  return (
    <Box
      width={52}
      padding="xs"
      alignItems={isOn ? 'flex-end' : 'flex-start'}
      borderRadius="pill"
      backgroundColor={isOn ? 'primary' : 'outline'}>
      <Box width={24} height={24} borderRadius="pill" backgroundColor="surface" />
    </Box>
  );
}
