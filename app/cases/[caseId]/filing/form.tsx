import { FilingFormScreen } from '@/components/filing/FilingFormScreen';
import { FilingLoader } from '@/components/filing/FilingLoader';

export default function FilingFormRoute() {
  return <FilingLoader>{(props) => <FilingFormScreen {...props} />}</FilingLoader>;
}
