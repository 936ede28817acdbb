import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { RoundButton } from '../../components/RoundButton';
import { TextField } from '../../components/TextField';

interface SearchBarProps {
  searchText: string;
  onChange(searchText: string): void;
  onClose(): void;
}

export function SearchBar({ searchText, onChange, onClose }: SearchBarProps): ReactNode {
  return (
    <TextField
      label="Search your fridge"
      isLabelHidden
      placeholder="Search your fridge"
      icon={Search}
      value={searchText}
      onChangeText={onChange}
      autoFocus
      autoCorrect={false}
      enterKeyHint="search"
      accessory={<RoundButton label="Close search" icon={X} variant="plain" onPress={onClose} />}
    />
  );
}
