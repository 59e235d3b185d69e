// Mounts the viewer alone. `show(props)` changes its props, and `reported` is its last status.
import { toByteArray } from 'base64-js';
import { createRoot } from 'react-dom/client';
import { WebFrame } from '../../dev/browser/WebFrame';
import { PdfPages } from '../../src/features/Viewer/PdfPages';

function Frame(frameProps) {
  window.crash = frameProps.onCrash;
  return <WebFrame {...frameProps} />;
}

const root = createRoot(document.querySelector('div'));
const props = {
  Frame,
  label: 'Lampiran',
  background: 'silver',
  onStatus: (status) => (window.reported = status),
};

window.show = ({ base64, ...changes }) => {
  Object.assign(props, changes, base64 !== undefined && { bytes: toByteArray(base64) });
  root.render(<PdfPages {...props} />);
};
