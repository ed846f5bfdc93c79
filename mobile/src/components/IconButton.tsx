import { radius, themedStyles } from '../theme';
import { Icon, type IconName } from './Icon';
import { Tap, type TapProps } from './Tap';

interface Props extends TapProps {
  icon: IconName;
  label: string;
  isTinted?: boolean;
}

export function IconButton({ icon, label, isTinted, ...rest }: Props) {
  const styles = useStyles();
  return (
    <Tap
      aria-label={label}
      kin={label}
      style={[styles.button, isTinted && styles.tinted]}
      {...rest}
    >
      <Icon name={icon} size={isTinted ? 20 : 22} tone={isTinted ? 'primary' : 'text'} />
    </Tap>
  );
}

const useStyles = themedStyles((colors) => ({
  button: { alignItems: 'center', borderRadius: radius.input },
  tinted: { backgroundColor: colors.primary.tint },
}));
