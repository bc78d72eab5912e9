import type {routing as english} from '../en/routing';

export const routing: typeof english = {
  action: {
    depart: 'Andá hacia el {{direction}}',
    straight: 'Seguí',
    left: 'Doblá a la izquierda',
    right: 'Doblá a la derecha',
    slight_left: 'Doblá levemente a la izquierda',
    slight_right: 'Doblá levemente a la derecha',
    u_turn: 'Girá en U',
    roundabout: 'Entrá en la rotonda',
    roundaboutOrdinalExit: 'En la rotonda, tomá la {{ordinal}} salida',
    roundaboutNumberedExit: 'En la rotonda, tomá la salida {{exitNumber}}',
    fork: {left: 'Mantenete a la izquierda', right: 'Mantenete a la derecha'},
    onRamp: {
      left: 'Tomá el acceso a la izquierda',
      right: 'Tomá el acceso a la derecha',
      ahead: 'Tomá el acceso',
    },
    offRamp: {
      left: 'Tomá la salida a la izquierda',
      right: 'Tomá la salida a la derecha',
      ahead: 'Tomá la salida',
    },
    ferry: 'Tomá el ferry',
    border: 'Cruzá la frontera',
    destination: {
      left: 'Tu destino está a la izquierda',
      right: 'Tu destino está a la derecha',
      ahead: 'Llegás a tu destino',
    },
    stop: {
      left: 'La parada {{stopNumber}} está a la izquierda',
      right: 'La parada {{stopNumber}} está a la derecha',
      ahead: 'Llegás a la parada {{stopNumber}}',
    },
  },
  sentence: {
    along: '{{action}} por {{road}}',
    onto: '{{action}} en {{road}}',
    stay: '{{action}} para seguir por {{road}}',
    toward: '{{action}} hacia {{road}}',
    named: '{{action}}: {{road}}',
  },
  direction: {
    north: 'norte',
    northEast: 'noreste',
    east: 'este',
    southEast: 'sudeste',
    south: 'sur',
    southWest: 'sudoeste',
    west: 'oeste',
    northWest: 'noroeste',
  },
  ordinal: {
    first: 'primera',
    second: 'segunda',
    third: 'tercera',
    fourth: 'cuarta',
    fifth: 'quinta',
    sixth: 'sexta',
  },
};
