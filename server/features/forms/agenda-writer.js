import { bookWriter } from '../books/writer.js';
import { drawAgendaBook } from './agenda-book.js';

export default bookWriter(drawAgendaBook);
