import beatingHeart from '@/assets/gifs/beatingHeart.webp';
import bouncingBall from '@/assets/gifs/bouncingBall.webp';
import cool from '@/assets/gifs/cool.webp';
import dancingNotes from '@/assets/gifs/dancingNotes.webp';
import floatingBalloon from '@/assets/gifs/floatingBalloon.webp';
import flutteringButterfly from '@/assets/gifs/flutteringButterfly.webp';
import flyingRocket from '@/assets/gifs/flyingRocket.webp';
import goodGame from '@/assets/gifs/goodGame.webp';
import hi from '@/assets/gifs/hi.webp';
import lol from '@/assets/gifs/lol.webp';
import olloCheer from '@/assets/gifs/olloCheer.webp';
import olloDance from '@/assets/gifs/olloDance.webp';
import olloLove from '@/assets/gifs/olloLove.webp';
import olloOops from '@/assets/gifs/olloOops.webp';
import olloPaint from '@/assets/gifs/olloPaint.webp';
import olloSleep from '@/assets/gifs/olloSleep.webp';
import olloThink from '@/assets/gifs/olloThink.webp';
import olloWave from '@/assets/gifs/olloWave.webp';
import partyPopper from '@/assets/gifs/partyPopper.webp';
import swimmingFish from '@/assets/gifs/swimmingFish.webp';
import thanks from '@/assets/gifs/thanks.webp';
import twinklingStar from '@/assets/gifs/twinklingStar.webp';
import wow from '@/assets/gifs/wow.webp';
import yay from '@/assets/gifs/yay.webp';
import type { GifId } from '@/domain/gifs';

export const GIF_SOURCES: Record<GifId, number> = {
  olloWave,
  olloCheer,
  olloDance,
  olloPaint,
  olloThink,
  olloSleep,
  olloLove,
  olloOops,
  wow,
  lol,
  yay,
  hi,
  cool,
  thanks,
  goodGame,
  beatingHeart,
  twinklingStar,
  flyingRocket,
  partyPopper,
  bouncingBall,
  swimmingFish,
  flutteringButterfly,
  dancingNotes,
  floatingBalloon,
};
