export { ArchiveStep as default } from '../../components/archive/ArchiveStep';
