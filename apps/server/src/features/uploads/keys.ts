import { eventFolder } from '../../store/media-store';

export { hashInKey, originalKey } from '../photos/keys';
export const piecesFolder = (eventId: string, fileId: string): string => `${eventFolder(eventId)}pieces/${fileId}/`;
