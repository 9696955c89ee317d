import { OPEN_WEB } from '../../constants/openWeb';
import { Card, CheckboxField } from '../kit';

export const OpenWebField = ({ control }) => (
  <Card isOutlined>
    <CheckboxField
      control={control}
      name="isPublic"
      label={OPEN_WEB.show}
      hint={OPEN_WEB.meaning}
    />
  </Card>
);
