import { createRoot } from 'react-dom/client';
import { watchTextFields } from '../screen/textFields';
import '../styles/index.css';
import { Workbench } from './Workbench';

watchTextFields(document);
createRoot(document.getElementById('root')!).render(<Workbench />);
