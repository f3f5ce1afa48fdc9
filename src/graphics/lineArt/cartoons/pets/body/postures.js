// Each posture is of a pet with its rump on the right, in the space of its head. It has:
// - `back` and `front`: the templates of the legs behind the `torso` and in front of it. Each has the edge of a `sock`.
// - `patches`, `stripes` and `tufts`: lines on the torso, of which the coat chooses
// - `tail`: the placement of the tail's root
// - optionally `chestScale` and `flankShare`: the shares of their usual lengths that a ruff and the flank keep
// - optionally `isOnLegs`, `hasForwardPaws`, and `hidesChest`, which leaves out the ruff and the collar
// - `shins`: the range of y that is shorter on a dachshund
import { running, trotting } from './movingPostures';

const sitting = {
    back: [
        {
            edge: 'M-36 96 C-33 132-28 162-27 185 C-41 188-44 207-31 209 H8 V120',
            folds: 'M-31 209 Q-33 201-29 196 M-20 209 Q-22 201-18 196',
            sock: 'M-34 168 l9 6 l7-7 l7 7 l9-6',
        },
    ],
    torso: {
        edge: `M0 10 L-33 24 C-44 56-47 92-26 120 Q0 156 28 198 L96 204 Q112 200 116 186 Q119 168 113 150
            M113 150 C105 126 89 105 72 93 C54 78 43 56 38 24`,
        seams: 'M90 139 C64 129 45 152 52 175 Q55 186 65 191',
    },
    front: [
        {
            edge: 'M68 191 C54 187 38 193 38 204 C38 214 54 213 72 212 Q98 212 108 198',
            isOpen: true,
            folds: 'M48 212 Q46 205 51 200 M59 213 Q57 206 62 201',
        },
        {
            edge: 'M-11 114 C-7 146-2 170-1 193 C-15 196-18 215-4 217 H14 C25 217 26 206 26 194 C28 168 35 146 37 120',
            isOpen: true,
            folds: 'M-4 217 Q-6 209-2 204 M8 217 Q6 209 10 204',
            sock: 'M-6 175 l9 6 l8-7 l8 7 l11-7',
        },
    ],
    patches: 'M50 62 C34 84 44 112 64 114 Q82 116 94 100 M126 150 C102 142 84 156 88 172 Q94 186 124 184',
    stripes: `M50 62 Q44 74 35 79 Q46 81 60 74 M68 82 Q56 98 42 105 Q62 106 80 92 M90 100 Q78 116 62 123 Q84 124 100 112
        M118 138 Q100 152 80 155 Q102 162 122 152 M124 166 Q104 175 86 175 Q104 184 124 180`,
    tufts: 'M52 96 Q62 104 65 116 M62 96 Q72 103 76 113 M84 156 Q92 164 92 176 M96 152 Q104 161 104 172',
    tail: { x: 112, y: 182, angle: 0 },
    flankShare: 0.85,
    shins: [130, 186],
};

const upright = {
    isSymmetric: true,
    back: [
        {
            edge: 'M0 126 L42 120 C62 128 74 152 69 178 Q66 194 54 200 H0',
            tufts: 'M51 146 Q57 156 56 168 M46 164 Q49 172 47 180',
            stripes: 'M68 134 Q54 142 46 152 Q62 150 76 146 M80 158 Q62 164 50 172 Q64 173 80 170',
            patches: 'M70 136 C48 142 48 172 80 174',
        },
        {
            edge: 'M34 194 C48 182 73 184 78 197 C82 210 62 212 34 208',
            folds: 'M71 208 Q71 200 66 195 M59 210 Q60 202 56 197',
        },
    ],
    torso: { edge: 'M0 10 L33 24 Q36 40 42 58 M42 58 Q50 84 47 110 M47 110 L26 142 L0 150' },
    front: [
        {
            edge: 'M47 110 C45 138 34 162 32 191 C42 196 43 215 29 217 H13 C3 217 0 211 0 203 V140',
            isOpen: true,
            folds: 'M14 217 Q12 209 14 203 M26 217 Q28 209 25 203',
            sock: 'M-1 174 l10 6 l8-7 l8 7 l11-7',
            stripes: 'M48 134 Q34 138 22 138 Q32 146 46 145 M44 156 Q32 160 20 159 Q30 167 42 166',
        },
    ],
    patches: 'M54 70 C30 76 28 104 50 110',
    stripes: 'M52 70 Q43 78 34 80 Q44 85 54 81 M54 91 Q42 98 30 99 Q42 106 54 102',
    tufts: '',
    tail: { x: 66, y: 176, angle: 10 },
    shins: [130, 186],
};

const standing = {
    isOnLegs: true,
    back: [
        {
            edge: 'M-28 100 C-24 130-21 156-21 178 C-35 180-38 198-25 200 H16 V120',
            folds: 'M-25 200 Q-27 192-23 188 M-14 200 Q-16 192-12 188',
            sock: 'M-26 160 l9 6 l7-7 l7 7 l11-7',
        },
        {
            edge: 'M98 110 C98 134 108 148 117 160 Q120 170 118 178 C104 180 101 198 114 200 H156 V110',
            folds: 'M114 200 Q112 192 116 188 M125 200 Q123 192 127 188',
        },
    ],
    torso: {
        edge: `M0 10 L-33 24 C-45 58-44 96-20 120 Q4 140 40 140 M40 140 C74 141 96 128 120 124
            M120 124 L167 96 C168 72 152 56 128 55 C102 54 82 62 62 55 Q44 46 38 24`,
    },
    front: [
        {
            edge: 'M-2 108 C2 136 7 160 7 184 C-7 186-10 205 3 207 H22 C33 207 33 196 33 186 C34 164 40 140 43 114',
            isOpen: true,
            folds: 'M3 207 Q1 199 5 194 M15 207 Q13 199 17 194',
            sock: 'M2 166 l9 6 l8-7 l8 7 l11-7',
        },
        {
            edge: `M114 100 C110 126 126 146 142 160 Q147 170 145 184 C131 186 128 205 141 207 H159 C170 207 171 196 172 184
                C174 168 174 158 169 148 M169 148 C164 134 169 116 167 96`,
            isOpen: true,
            folds: 'M141 207 Q139 199 143 194 M153 207 Q151 199 155 194',
            sock: 'M140 168 l10 6 l8-7 l8 7 l11-7',
        },
    ],
    patches: 'M60 48 C52 78 66 102 86 100 C106 98 114 74 110 48 M134 50 C124 74 140 92 172 86',
    stripes: `M60 48 Q62 76 56 96 Q72 80 74 52 M86 52 Q88 82 82 106 Q100 84 100 50 M112 50 Q114 72 110 90 Q126 74 126 50
        M140 52 Q140 74 133 92 Q150 80 154 58`,
    tufts: 'M70 86 Q76 96 75 108 M82 84 Q88 94 87 105 M134 92 Q141 102 141 114 M146 88 Q153 98 152 110',
    tail: { x: 154, y: 72, angle: -12 },
    shins: [140, 182],
};

const lying = {
    hasForwardPaws: true,
    back: [
        {
            edge: 'M-20 88 C-34 102-50 103-61 105 C-78 105-83 126-68 129 C-50 131-20 128 10 122',
            folds: 'M-69 129 Q-71 121-65 116 M-57 130 Q-59 122-53 117',
        },
    ],
    torso: {
        edge: `M0 10 L-33 24 C-46 54-45 90-22 110 Q10 132 60 131 L148 128 Q168 123 172 108
            C178 76 156 50 124 48 C98 47 82 56 62 50 Q44 42 38 24`,
        seams: 'M146 73 C121 63 103 84 110 103 Q113 111 121 114',
    },
    front: [
        {
            edge: 'M124 114 C108 110 92 116 92 127 C92 138 110 137 128 135 Q156 134 165 119',
            isOpen: true,
            folds: 'M102 136 Q100 128 105 123 M114 136 Q112 129 117 124',
        },
        {
            edge: 'M20 98 C8 111-8 114-24 116 C-42 116-47 138-30 141 C-4 143 30 142 48 136 C60 130 62 114 58 102',
            isOpen: true,
            folds: 'M-32 141 Q-34 132-28 127 M-19 142 Q-21 133-15 128',
        },
    ],
    patches: 'M58 42 C50 70 62 92 80 90 C98 88 104 66 102 42 M178 82 C152 74 134 88 142 102 Q150 112 178 108',
    stripes: `M58 44 Q62 68 57 86 Q72 72 72 48 M84 48 Q86 76 80 98 Q98 78 98 44 M112 42 Q114 54 112 64 Q122 56 125 44
        M172 70 Q154 84 136 86 Q156 93 178 84`,
    tufts: 'M70 78 Q76 88 75 100 M82 76 Q88 86 87 97 M140 86 Q147 94 146 105 M152 84 Q159 92 158 103',
    tail: { x: 166, y: 102, angle: -2 },
    chestScale: 0.6,
    flankShare: 0.8,
    shins: [150, 151],
};

/** The head rests on the paws, and hides the chest. */
const sleeping = {
    hasForwardPaws: true,
    back: [],
    torso: {
        edge: `M0 10 L-20 56 L60 78 L146 76 Q168 70 172 48 M172 48 C180 0 144-44 96-44
            M96-44 C66-44 40-32 20-20`,
        seams: 'M146 2 C114-10 96 20 104 44 Q108 56 118 60',
    },
    front: [
        {
            edge: 'M122 60 C106 56 90 62 90 73 C90 85 108 84 126 82 Q156 81 166 63',
            isOpen: true,
            folds: 'M100 83 Q98 75 103 70 M112 83 Q110 76 115 71',
        },
        {
            edge: 'M-10 40 C-26 46-38 48-48 50 C-66 52-68 76-50 78 C-34 79-12 76 6 70',
            folds: 'M-56 76 Q-58 67-52 62 M-43 78 Q-45 69-39 64',
        },
        {
            edge: 'M50 40 C40 54 26 58 14 60 C-4 61-7 84 10 86 C34 88 56 86 68 78 C78 70 80 56 76 46',
            isOpen: true,
            folds: 'M7 85 Q5 76 11 71 M20 87 Q18 78 24 73',
        },
    ],
    patches: 'M70-50 C62-24 72-6 88-8 C104-10 114-28 112-52 M182 16 C154 8 134 26 142 42 Q152 54 182 48',
    stripes: `M74-48 Q80-24 76-6 Q90-22 88-50 M104-50 Q106-28 99-10 Q116-24 118-48 M136-42 Q132-24 124-12 Q140-18 149-34
        M180 14 Q162 26 142 28 Q162 37 182 30`,
    tufts: 'M78-14 Q86-6 86 6 M90-20 Q98-12 98-2 M136 24 Q143 32 142 44 M148 22 Q155 30 154 42',
    tail: { x: 162, y: 54, angle: 22 },
    hidesChest: true,
    flankShare: 0.8,
    shins: [150, 151],
};

export const POSTURES = { sitting, upright, standing, lying, sleeping, running, trotting };
