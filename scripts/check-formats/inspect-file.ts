import { spawnSync } from 'node:child_process';

export interface StreamReport {
  index: number;
  codec_type: string;
  codec_name: string;
  disposition: { default: number };
  width: number;
  height: number;
  sample_aspect_ratio?: string;
  pix_fmt?: string;
  color_range?: string;
  color_space?: string;
  color_transfer?: string;
  color_primaries?: string;
  side_data_list?: SideData[];
}

export type SideData = Record<string, string | number>;

export interface AudioReport {
  /** The packets' data, joined. */
  data: Buffer;
  packets: { time: number; offset: number }[];
}

/** What ffprobe and exiftool say about a file. Times are in seconds. */
export interface FileReport {
  path: string;
  video: StreamReport;
  /** The fields of the video stream's and its first frame's side data. */
  sideData: SideData;
  startTime: number;
  /** Of the frames that are shown and can be decoded, in ascending order. */
  frameTimes: number[];
  /** Added to `frameTimes`, gives the times that the edit list specifies. ffmpeg moves an edit to a frame's start. */
  editCorrection: number;
  /** The default track. */
  audio?: AudioReport;
  tags: {
    FileType: string;
    CreateDate?: string;
    CreationDate?: string;
    DateTimeOriginal?: string;
    GPSPosition?: string;
  };
}

interface PacketReport {
  pts_time: string;
  /** K for a key frame, D for a packet that the edit list discards. */
  flags: string;
  pos: string;
}

const MAX_COMPARED_FRAME_COUNT = 30;

/** Returns null if ffprobe finds no video stream. */
export function inspectFile(path: string): FileReport | null {
  const { streams = [], format } = runFfprobe<{ streams?: StreamReport[]; format: { start_time: string } }>(
    path,
    '-show_streams -show_format',
  );
  const video = streams.find(({ codec_type }) => codec_type === 'video');
  if (!video) return null;
  const audioStreams = streams.filter(({ codec_type }) => codec_type === 'audio');
  const audioStream = audioStreams.find(({ disposition }) => disposition.default) ?? audioStreams[0];
  const { frames } = runFfprobe<{ frames?: { side_data_list?: SideData[] }[] }>(
    path,
    '-select_streams v:0 -show_frames -read_intervals %+#1',
  );
  return {
    path,
    video,
    sideData: Object.assign({}, ...(video.side_data_list ?? []), ...(frames?.[0]?.side_data_list ?? [])),
    startTime: Math.max(0, Number(format.start_time)),
    ...inspectFrameTimes(path),
    audio: audioStream && inspectAudio(path, audioStream),
    tags: JSON.parse(runTool('exiftool', ['-json', '-n', path]).stdout.toString())[0],
  };
}

/** The lowest PSNR among the first frames, in dB, compared as coded: unrotated, and with no colour conversion. */
export function measurePsnr(source: FileReport, output: FileReport): number {
  const { width, height } = output.video;
  const inputs = [source, output].flatMap(({ path }) => ['-noautorotate', '-i', path]);
  const chains = [source, output].map(({ frameTimes }, index) => {
    // An export drops the last row or column of an odd size.
    const crop = 'crop=trunc(iw/2)*2:trunc(ih/2)*2:0:0';
    const trim = `trim=start=${frameTimes[0]! - 0.001}`;
    return `[${index}:v:0]${trim},${crop},scale=${width}:${height}:in_range=pc:out_range=pc,settb=1,setpts=N[v${index}]`;
  });
  const graph = `${chains.join(';')};[v0][v1]psnr=shortest=1`;
  const outputOptions = `-an -fps_mode passthrough -frames:v ${MAX_COMPARED_FRAME_COUNT} -f null -`.split(
    ' ',
  );
  const log = runTool('ffmpeg', ['-copyts', ...inputs, '-lavfi', graph, ...outputOptions]).stderr.toString();
  return Number(/PSNR .* min:(\S+)/.exec(log)?.[1]?.replace('inf', 'Infinity'));
}

function inspectFrameTimes(path: string): Pick<FileReport, 'frameTimes' | 'editCorrection'> {
  const packets = listVideoPackets(path);
  const keyPacket = packets.find(({ flags }) => flags.includes('K'));
  const exactKeyPacket = listVideoPackets(path, '-advanced_editlist 0').find(
    ({ pos }) => pos === keyPacket?.pos,
  );
  const keyFrameTime = Number(keyPacket?.pts_time);
  // An edit's pre-roll starts with a key frame, even where the container does not flag it.
  const hasPreRoll = packets[0]?.flags.includes('D');
  return {
    frameTimes: packets
      .filter(({ flags }) => !flags.includes('D'))
      .map(({ pts_time }) => Number(pts_time))
      .filter((time) => hasPreRoll || time >= keyFrameTime)
      .sort((first, second) => first - second),
    editCorrection: exactKeyPacket ? Number(exactKeyPacket.pts_time) - keyFrameTime : 0,
  };
}

function listVideoPackets(path: string, demuxerOptions = ''): PacketReport[] {
  const options = `-select_streams v:0 -show_entries packet=pts_time,flags,pos ${demuxerOptions}`;
  return runFfprobe<{ packets?: PacketReport[] }>(path, options.trim()).packets ?? [];
}

function inspectAudio(path: string, { index, codec_name }: StreamReport): AudioReport {
  // A transport stream wraps each AAC packet in a header that MP4 does not store.
  const filter = codec_name === 'aac' ? 'aac_adtstoasc' : 'null';
  const copyAs = (muxer: string) =>
    runTool('ffmpeg', [
      '-copyts',
      '-i',
      path,
      ...`-map 0:${index} -c copy -bsf ${filter} -f ${muxer} -`.split(' '),
    ]).stdout;
  const listing = copyAs('framecrc').toString();
  const timescale = Number(/^#tb 0: 1\/(\d+)/m.exec(listing)?.[1]);
  let byteCount = 0;
  const packets = (listing.match(/^0,.*/gm) ?? []).map((line) => {
    const [, , pts = 0, , size = 0] = line.split(',').map(Number);
    byteCount += size;
    return { time: pts / timescale, offset: byteCount - size };
  });
  return { data: copyAs('data'), packets };
}

function runFfprobe<Report>(path: string, options: string): Report {
  return JSON.parse(runTool('ffprobe', ['-of', 'json', ...options.split(' '), path]).stdout.toString());
}

function runTool(command: string, args: string[]) {
  const result = spawnSync(command, args, { maxBuffer: 2 ** 30 });
  if (result.error) throw result.error;
  return result;
}
