id: 530
scientific_name: Picris hieracioides
author: L.
synonyms: []
common_names:
  de: Gewöhnliches Bitterkraut
  de_ch: Habichtskrautartiges Bitterkraut
  en: Hawkweed Oxtongue
levels: [SILVER]
height_cm: [30, 100]
flowering_months: [7, 10]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: stem
    de: Stängel sehr rau von widerhakigen Borsten
    en: Stem very rough with barbed bristles
  - organ: flower
    de: Gelbe Köpfe, äußere Hüllblätter sparrig abstehend
    en: Yellow heads, outer bracts spreading widely
  - organ: fruit
    de: Pappus gefiedert, Frucht gekrümmt und querrunzelig
    en: Pappus feathery, fruit curved and cross-wrinkled
morphology:
  de: >-
    Stängel und Blätter sind mit steifen Borsten besetzt, die in winzigen Ankerhaken enden. Die
    länglich lanzettlichen Blätter sind wellig und buchtig gezähnt, die oberen sitzen halb umfassend.
    Die goldgelben, 2–3,5 cm breiten Köpfe stehen in einer sparrigen Doldenrispe. Ihre Randblüten
    sind außen oft rot gestreift, die schmalen äußeren Hüllblätter spreizen ab.
  en: >-
    Stem and leaves are covered in stiff bristles that end in minute anchor hooks. The oblong-lanceolate
    leaves are wavy and shallowly toothed, the upper half clasping. Golden heads 2–3.5 cm wide
    stand in a straggling corymb. Their outer florets are often striped red beneath, and the narrow
    outer bracts spread.
facts:
  de: >-
    Ein Blatt bleibt wie Klettband am Pullover haften, was beim ähnlichen Wiesen-Pippau nicht
    gelingt. Die Pionierpflanze besiedelt kalkreiche Böschungen, Brachen und Steinbrüche. Der
    Gattungsname kommt vom griechischen pikros, bitter.
  en: >-
    A leaf will cling to a pullover, a trick that fails with the similar Rough Hawk's-beard. This
    pioneer colonises lime-rich banks, fallow land and quarries. The generic name comes from Greek
    pikros, bitter.
traits:
  plant_group: [herb]
  growth_form: [upright]
  life_span: [biennial, perennial]
  underground_organ: [taproot]
  runners: [none]
  scent: [none]
  milky_sap: [white]
  armature: [none]
  flower_color: [yellow]
  flower_shape: [composite_head]
  flower_shade: [bright]
  flower_size: [20_to_40_mm]
  inflorescence: [corymb]
  inflorescence_outline: [spray]
  inflorescence_size: [over_10_cm]
  flower_count: [6_to_20]
  flower_orientation: [upright]
  flower_sex: [bisexual]
  head_florets: [strap_only]
  involucre_rows: [overlapping]
  involucre_tips: [recurved, dark]
  involucre_hairs: [hairy]
  receptacle_scales: [absent]
  leaf_arrangement: [alternate]
  leaf_shape: [lanceolate]
  leaf_division: [simple]
  foliage_type: [dandelion_like, willow_like]
  leaf_margin: [toothed, wavy]
  leaf_length: [5_to_15_cm]
  leaf_tip: [pointed]
  leaf_base: [rounded, tapering]
  leaf_attachment: [sessile, clasping]
  leaf_venation: [pinnate]
  leaf_hairs: [rough]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [absent]
  stipules: [none]
  stem_section: [ridged]
  stem_hairs: [bristly]
  stem_branching: [above]
  stem_leafiness: [leafy]
  fruit_type: [achene]
  fruit_shape: [elongated]
  fruit_appendage: [hair_tuft]
  pappus: [feathery]
  habitat: [ruderal, meadow, dry_grassland]
  altitude: [colline, montane]
  soil_moisture: [dry, fresh]
  soil_reaction: [calcareous, neutral]
  light: [sun]
