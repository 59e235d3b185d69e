// One file, since Jest would load the whole app anew for each.
import './visitor';
import './clerk';
import './head';
import './admin';
import './system';
import './styles';
import './device';
