import { FilingLoader } from '@/components/filing/FilingLoader';
import { InstructionScreen } from '@/components/filing/InstructionScreen';

export default function FilingRoute() {
  return <FilingLoader>{(props) => <InstructionScreen {...props} />}</FilingLoader>;
}
