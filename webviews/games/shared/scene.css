/* `--unit` is 1% of the scene's width. */
.scene {
  position: relative;
  flex: 1;
  overflow: hidden;
  overflow: clip;
  contain: strict;
  border: 4px solid var(--white);
  border-radius: var(--card-radius);
  background: var(--sky);
  box-shadow: 0 4px 0 var(--primary-edge);
}

.scene.is-ocean {
  --sky:
    linear-gradient(
      105deg,
      #0000 18%,
      #fff3 18% 28%,
      #0000 28% 46%,
      #fff2 46% 62%,
      #0000 62% 74%,
      #fff2 74% 80%,
      #0000 80%
    ),
    linear-gradient(#9fe0fd, #4cb0f3 55%, #2a82d6);
  --hill-back: #2474c4;
  --hill-front: #ffe3a8;
}

.scene.is-meadow {
  --sky:
    radial-gradient(
      circle at 84% 12%,
      #ffe27a calc(9 * var(--unit)),
      #fff6 calc(9.3 * var(--unit)) calc(14 * var(--unit)),
      #0000 calc(14.3 * var(--unit))
    ),
    linear-gradient(#8fd3fb, #e3f5ff 80%);
  --hill-back: #a9e0b8;
  --hill-front: #6cc48a;
}

.scene.is-sunset {
  --sky:
    radial-gradient(
      circle at 50% 84%,
      #fff6d6 calc(24 * var(--unit)),
      #fff4 calc(24.3 * var(--unit)) calc(36 * var(--unit)),
      #0000 calc(36.3 * var(--unit))
    ),
    linear-gradient(#a194e2, #ffb3cb 55%, #ffe0b0 90%);
  --hill-back: #c49be0;
  --hill-front: #8d76d8;
}

.scene.is-space {
  --sky:
    radial-gradient(circle at 20% 30%, #fff 1px, #0000 2px) 0 0 / 97px 113px,
    radial-gradient(circle at 70% 60%, #ffe27a 1.5px, #0000 2.5px) 0 0 / 151px 173px,
    radial-gradient(circle at 45% 85%, #fff8 1px, #0000 1.5px) 0 0 / 61px 79px,
    linear-gradient(#1f1a4d, #46329f);
  --hill-back: #6c58cf;
  --hill-front: #a194e2;
}

.scenery {
  position: absolute;
  inset: auto 0 0;
  height: 20%;
  background:
    radial-gradient(90% 56% at 50% 100%, var(--hill-front) 99%, #0000),
    radial-gradient(52% 84% at 8% 100%, var(--hill-back) 99%, #0000),
    radial-gradient(58% 98% at 96% 100%, var(--hill-back) 99%, #0000);
}

.scenery img {
  position: absolute;
  bottom: 36%;
  width: calc(21 * var(--unit));
}

.scenery img:nth-child(2),
.scenery img:nth-child(3) {
  bottom: 8%;
  width: calc(9 * var(--unit));
}

.scenery img:nth-child(2) {
  left: 14%;
}

.scenery img:nth-child(3) {
  right: 13%;
}

.scenery img:nth-child(4) {
  right: 0;
}

/* Clouds drift across the daytime scenes. */
.scene:is(.is-meadow, .is-sunset)::before {
  content: '';
  position: absolute;
  top: 0;
  width: 130%;
  height: 60%;
  background:
    url('pictures/cloud.webp') 6% 16% / 22% no-repeat,
    url('pictures/cloud.webp') 66% 52% / 17% no-repeat,
    url('pictures/cloud.webp') 24% 92% / 13% no-repeat;
  opacity: 0.6;
  animation: drift 14s ease-in-out infinite alternate;
}

.hint {
  position: absolute;
  top: 9%;
  left: 50%;
  padding: 0.6rem 1rem;
  font-size: 1.25rem;
  white-space: nowrap;
  transform: translateX(-50%);
}

.sprite {
  --diameter: calc(var(--size) * var(--unit));
  position: absolute;
  top: calc(var(--diameter) / -2);
  left: calc(var(--diameter) / -2);
  width: var(--diameter);
  height: var(--diameter);
  will-change: transform;
}

@keyframes drift {
  to {
    transform: translateX(-12%);
  }
}
