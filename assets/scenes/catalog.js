export const SCENES = [
    { id: 'garden', title: 'Garden', image: require('./previews/garden.png') },
    { id: 'birthday', title: 'Birthday', image: require('./previews/birthday.png') },
    { id: 'space', title: 'Space', image: require('./previews/space.png') },
    { id: 'sea', title: 'Under the sea', image: require('./previews/sea.png') },
    { id: 'winter', title: 'Winter', image: require('./previews/winter.png') },
    { id: 'hearts', title: 'Hearts', image: require('./previews/hearts.png') },
    { id: 'castle', title: 'Fairy tale', image: require('./previews/castle.png') },
    { id: 'dinosaurs', title: 'Dinosaurs', image: require('./previews/dinosaurs.png') },
    { id: 'blossoms', title: 'Blossoms', image: require('./previews/blossoms.png') },
    { id: 'mandala', title: 'Mandala', image: require('./previews/mandala.png') },
];
