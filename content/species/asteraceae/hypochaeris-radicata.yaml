id: 372
scientific_name: Hypochaeris radicata
author: L.
synonyms: [Hypochoeris radicata]
common_names:
  de: Gewöhnliches Ferkelkraut
  de_ch: Wiesen-Ferkelkraut
  en: Cat's-ear
levels: [BRONZE, SILVER]
height_cm: [20, 60]
flowering_months: [6, 10]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: flower
    de: Lange Spreublätter zwischen den gelben Zungenblüten
    en: Long scales between the yellow strap florets
  - organ: stem
    de: Stängel blaugrün, kahl, gegabelt, nur mit Schuppenblättern
    en: Stem blue-green, hairless, forked, with scale leaves only
  - organ: leaf
    de: Rosette flach, stumpf gebuchtet, borstig
    en: Rosette flat, bluntly lobed, bristly
morphology:
  de: >-
    Die dicklichen, stumpf buchtig gelappten Blätter sind zerstreut borstig und dem Boden angepresst.
    Der blaugrüne, oben kahle Stängel gabelt sich in wenige Äste, die nur Schüppchen tragen. Die
    2,5–4 cm breiten Köpfe haben außen graugrün gestreifte Randblüten und häutige Spreublätter.
    Die lang geschnäbelten Früchte tragen einen gefiederten Pappus.
  en: >-
    The thickish, bluntly lobed leaves have scattered bristles and are pressed to the ground.
    The blue-green stem, hairless above, forks into a few branches bearing only small scales.
    Heads 2.5–4 cm wide have outer florets striped grey-green beneath and membranous receptacle
    scales. The long-beaked fruits carry a feathery pappus.
facts:
  de: >-
    Mit tiefer Wurzel und flacher Rosette bleibt es in mageren, kalkarmen Rasen auch bei Dürre
    grün. Zerzupft man einen Kopf, findet man die Spreublätter sofort. Bei Pferden wird es mit
    der Gangstörung Hahnentritt in Verbindung gebracht.
  en: >-
    A deep root and flat rosette keep it green through drought in poor, lime-free turf. Pull a
    head apart and the scales show at once. In horses it has been linked to the gait disorder
    stringhalt.
traits:
  plant_group: [herb]
  growth_form: [rosette]
  life_span: [perennial]
  underground_organ: [taproot]
  runners: [none]
  scent: [none]
  milky_sap: [white]
  armature: [none]
  flower_color: [yellow]
  flower_shape: [composite_head]
  flower_shade: [bright]
  flower_size: [20_to_40_mm]
  inflorescence: [solitary]
  inflorescence_outline: [single]
  flower_count: [2_to_5]
  flower_orientation: [upright]
  flower_sex: [bisexual]
  head_florets: [strap_only]
  involucre_rows: [overlapping]
  involucre_tips: [plain]
  involucre_hairs: [hairless]
  receptacle_scales: [present]
  leaf_arrangement: [basal]
  leaf_shape: [obovate, elliptic]
  leaf_division: [pinnately_lobed]
  foliage_type: [dandelion_like]
  leaf_margin: [toothed, wavy]
  leaf_length: [5_to_15_cm]
  leaf_tip: [rounded]
  leaf_base: [tapering]
  leaf_attachment: [sessile]
  leaf_venation: [pinnate]
  leaf_hairs: [rough]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [present]
  stipules: [none]
  stem_section: [round]
  stem_hairs: [hairless]
  stem_branching: [above]
  stem_leafiness: [leafless]
  fruit_type: [achene]
  fruit_shape: [elongated]
  fruit_appendage: [hair_tuft, beak]
  pappus: [feathery]
  habitat: [meadow, dry_grassland, heath]
  altitude: [colline, montane]
  soil_moisture: [fresh, dry]
  soil_reaction: [acidic, neutral]
  light: [sun]
