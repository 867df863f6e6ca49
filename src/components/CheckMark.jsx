import Icon from './Icon';

/** The visual state of a checkbox or radio control. The enclosing control carries aria-checked. */
export default function CheckMark({ isChecked, tone = 'primary' }) {
  return (
    <Icon
      name={isChecked ? 'checkmark-circle' : 'ellipse-outline'}
      size={26}
      tone={isChecked ? tone : 'inputBorder'}
    />
  );
}
