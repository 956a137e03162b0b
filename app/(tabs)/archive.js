export { ArchiveList as default } from '../../components/archive/ArchiveList';
